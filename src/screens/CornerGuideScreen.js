import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { GradeScale } from '../components/corners/GradeScale';
import { formatCallTitle } from '../components/learn/callText';
import { CornerRow } from '../components/learn/CornerRow';
import { useCorners } from '../components/learn/useLearnState';
import { AppText, Button, Card, EmptyState, Screen } from '../components/ui';
import { spacing } from '../constants/theme';
import { searchCorners } from '../engine/learning/cornerGuide';
import { getVocabulary } from '../i18n/vocabulary';
import { SearchField } from './CornerGuide/SearchField';

// FlashList would otherwise scroll to keep a row in place as the query changes.
const NO_SCROLL_ANCHOR = { disabled: true };

function GradeExplanation() {
  const { t } = useTranslation();
  return (
    <Card style={styles.grades}>
      <AppText role="heading" aria-level={2} variant="subheading">
        {t('learn.guide.gradesTitle')}
      </AppText>
      <GradeScale />
      <AppText variant="caption">{t('learn.guide.gradesText')}</AppText>
    </Card>
  );
}

function GuideItem({ corner, startsSection }) {
  const { t } = useTranslation();
  return (
    <>
      {startsSection ? (
        <AppText
          role="heading"
          aria-level={2}
          variant="subheading"
          style={styles.sectionName}
        >
          {corner.name}
        </AppText>
      ) : null}
      <CornerRow
        corner={corner}
        title={formatCallTitle(t, corner)}
        description={corner.caution && t(`cautions.${corner.caution}`)}
        style={styles.row}
      />
    </>
  );
}

function renderItem({ item }) {
  return <GuideItem {...item} />;
}

export function CornerGuideScreen() {
  const { t, i18n } = useTranslation();
  const corners = useCorners();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const items = useMemo(() => {
    const matches = searchCorners(corners, query, getVocabulary(i18n.language));
    return matches.map((corner, index) => ({
      corner,
      startsSection: corner.name !== matches[index - 1]?.name,
    }));
  }, [corners, query, i18n.language]);

  function changeQuery(nextQuery) {
    setQuery(nextQuery);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen title={t('learn.guide.title')} hasBackButton scrollable={false}>
      <SearchField query={query} onChange={changeQuery} />
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.corner.id}
        getItemType={item => (item.startsSection ? 'sectionStart' : 'corner')}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        contentContainerStyle={styles.list}
        ListHeaderComponent={query ? null : GradeExplanation}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            message={t('learn.guide.noMatch', { query })}
          >
            <Button
              title={t('learn.guide.showAll')}
              variant="secondary"
              onPress={() => changeQuery('')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xl },
  grades: { gap: spacing.md },
  sectionName: { marginTop: spacing.xl, marginHorizontal: spacing.sm },
  row: { marginTop: spacing.sm },
});
