import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Dialog } from '../../components/ui';
import {
  colors,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
} from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { normalizeSessionName } from '../../controllers/sessionName';
import { MAX_SESSION_NAME_LENGTH } from '../../storage/sessionSchemas';

/** The system's back action keeps the typed name; only Cancel discards it. */
export function RenameDialog({ visible, session, onClose }) {
  const { t } = useTranslation();
  const { renameSession } = useRuntime().sessions;
  const [typedName, setTypedName] = useState(null);
  const [hasError, setHasError] = useState(false);
  const name = typedName ?? session.name;

  function changeName(nextName) {
    setTypedName(nextName);
    setHasError(false);
  }

  function resetAndClose() {
    changeName(null);
    onClose();
  }

  function saveName() {
    if (normalizeSessionName(name) === '') {
      setHasError(true);
      return;
    }
    renameSession(session.id, name);
    resetAndClose();
  }

  return (
    <Dialog
      visible={visible}
      title={t('sessions.rename.action')}
      onClose={onClose}
    >
      <View style={styles.field}>
        <AppText variant="label">{t('sessions.rename.field')}</AppText>
        <TextInput
          autoFocus
          selectTextOnFocus
          aria-label={t('sessions.rename.field')}
          keyboardAppearance="dark"
          returnKeyType="done"
          maxLength={MAX_SESSION_NAME_LENGTH}
          value={name}
          onChangeText={changeName}
          onSubmitEditing={saveName}
          style={styles.input}
        />
        {hasError ? (
          <AppText role="alert" variant="caption" color={colors.lightRed}>
            {t('sessions.rename.required')}
          </AppText>
        ) : null}
      </View>
      <View style={styles.buttons}>
        <Button
          title={t('common.cancel')}
          variant="secondary"
          style={styles.button}
          onPress={resetAndClose}
        />
        <Button
          title={t('common.save')}
          style={styles.button}
          onPress={saveName}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.driveControl,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.control,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
