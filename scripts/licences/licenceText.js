const COPYRIGHT_LINE_PATTERN = /^copyright (\(c\)|©|\d)/i;

/**
 * Splits a licence file into its copyright lines and its terms, so that
 * packages can share equal terms. Lines are unwrapped for a narrow screen.
 */
export function splitLicenceText(text) {
  const lines = text.split('\n').map(line => line.trim());
  const isCopyrightLine = line => COPYRIGHT_LINE_PATTERN.test(line);
  return {
    copyright: lines.filter(isCopyrightLine).join('\n'),
    terms: lines
      .filter(line => !isCopyrightLine(line))
      .join('\n')
      .trim()
      .split(/\n{2,}/)
      .map(paragraph => paragraph.replace(/\s+/g, ' '))
      .join('\n\n'),
  };
}
