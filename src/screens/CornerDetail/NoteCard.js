import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { formatCallWithCaution } from '../../components/learn/callText';
import { useBlockReason } from '../../components/learn/useLearnState';
import {
  AppText,
  Button,
  Card,
  ConfirmDialog,
  IconButton,
} from '../../components/ui';
import { colors, sizes, spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getBundledCorner } from '../../engine/learning/ownNotes';
import { composeCornerNote } from '../../engine/noteWording';
import { useSetting } from '../../hooks/useSetting';
import { getVocabulary } from '../../i18n/vocabulary';

/** Returns the note with the name as written, not in its phonetic spelling. */
function composeWrittenNote(corner, vocabulary, detail) {
  const spokenNames = { [vocabulary.language]: corner.name };
  return composeCornerNote({ ...corner, spokenNames }, vocabulary, detail);
}

export function NoteCard({ corner }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { voice, resetOwnNote } = useRuntime().learn;
  const detail = useSetting('detail');
  const blockReason = useBlockReason();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const vocabulary = getVocabulary(i18n.language);
  const standardNote = formatCallWithCaution(t, getBundledCorner(corner.id));

  useFocusEffect(useCallback(() => voice.stop, [voice]));

  function confirmReset() {
    setIsConfirmingReset(false);
    resetOwnNote(corner.id);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.noteRow}>
        <AppText variant="subheading" style={styles.note}>
          {t('learn.detail.spokenNote', {
            note: composeWrittenNote(corner, vocabulary, detail),
          })}
        </AppText>
        <IconButton
          icon={Volume2}
          label={t('learn.detail.hearNote')}
          size={sizes.driveControl}
          disabled={blockReason !== null}
          onPress={() =>
            voice.speak(composeCornerNote(corner, vocabulary, detail))
          }
          style={styles.hearButton}
        />
      </View>
      {corner.hasOwnNote ? (
        <AppText variant="caption" color={colors.lightBlue}>
          {t('learn.detail.standardNote', { note: standardNote })}
        </AppText>
      ) : null}
      {detail === 'basic' ? (
        <AppText variant="caption">{t('learn.detail.basicDetail')}</AppText>
      ) : null}
      {blockReason ? (
        <AppText variant="caption">{t(`learn.blocked.${blockReason}`)}</AppText>
      ) : null}
      <View style={styles.buttons}>
        <Button
          title={t('learn.detail.editNote')}
          variant="secondary"
          onPress={() =>
            navigation.navigate('OwnNote', { cornerId: corner.id })
          }
          style={styles.button}
        />
        {corner.hasOwnNote ? (
          <Button
            title={t('learn.detail.resetNote')}
            variant="danger"
            onPress={() => setIsConfirmingReset(true)}
            style={styles.button}
          />
        ) : null}
      </View>
      <ConfirmDialog
        visible={isConfirmingReset}
        title={t('learn.detail.resetTitle')}
        message={t('learn.detail.resetMessage', { note: standardNote })}
        confirmTitle={t('learn.detail.resetConfirm')}
        onConfirm={confirmReset}
        onClose={() => setIsConfirmingReset(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  noteRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  note: { flex: 1 },
  hearButton: { backgroundColor: colors.blue },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', minHeight: sizes.touchTarget },
});
