import { TRANSLATIONS } from '../../src/i18n';

/** Returns "path: placeholders" for each text in `resource`. */
function listSignatures(resource, path = '') {
  if (typeof resource === 'string') {
    return [`${path}: ${(resource.match(/{{\w+/g) ?? []).sort()}`];
  }
  return Object.entries(resource)
    .flatMap(([key, value]) => listSignatures(value, `${path}.${key}`))
    .sort();
}

test('German has the same keys and placeholders as English', () => {
  expect(listSignatures(TRANSLATIONS.de)).toEqual(
    listSignatures(TRANSLATIONS.en),
  );
});
