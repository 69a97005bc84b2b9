import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CornerHeadline } from '../components/learn/CornerHeadline';
import { Notice } from '../components/learn/Notice';
import { useCorners } from '../components/learn/useLearnState';
import {
  Button,
  Card,
  Screen,
  SectionHeading,
  SegmentedControl,
} from '../components/ui';
import { useRuntime } from '../contexts/RuntimeContext';
import { findRemovedWarning, GRADES } from '../engine/learning/ownNotes';
import { useSetting } from '../hooks/useSetting';
import { CautionPicker } from './OwnNote/CautionPicker';

const GRADE_OPTIONS = GRADES.map(grade => ({
  value: grade,
  label: String(grade),
}));

export function OwnNoteScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { setOwnNote } = useRuntime().learn;
  const detail = useSetting('detail');
  const corner = useCorners().find(({ id }) => id === route.params.cornerId);
  const [severity, setSeverity] = useState(corner.severity);
  const [caution, setCaution] = useState(corner.caution);
  const removedWarning = findRemovedWarning(corner.id, caution);

  function saveNote() {
    setOwnNote(corner.id, { severity, caution });
    navigation.goBack();
  }

  return (
    <Screen
      title={corner.name}
      hasBackButton
      footer={
        <>
          {removedWarning ? (
            <Notice
              message={t('learn.ownNote.criticalCautionRemoved', {
                caution: t(`cautions.${removedWarning}`),
              })}
            />
          ) : null}
          <Button title={t('learn.ownNote.save')} onPress={saveNote} />
        </>
      }
    >
      <Card>
        <CornerHeadline corner={{ ...corner, severity, caution }} />
      </Card>
      <SectionHeading title={t('learn.ownNote.grade')} />
      <SegmentedControl
        label={t('learn.ownNote.grade')}
        options={GRADE_OPTIONS}
        value={severity}
        onChange={setSeverity}
      />
      <SectionHeading title={t('learn.ownNote.caution')} />
      {detail === 'basic' ? (
        <Notice message={t('learn.detail.basicDetail')} />
      ) : null}
      <CautionPicker value={caution} onChange={setCaution} />
    </Screen>
  );
}
