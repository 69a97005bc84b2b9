import { RUN_UP_M, simulateLaps, simulateRoad } from '../../../dev/simulator';
import { createI18n } from '../../../src/i18n';
import { corners, track } from '../../../src/track';
import { advanceClock, openPreview, openTab, playFixes } from './preview';

const TOUR_START_TIME = '2026-06-14T11:30:00Z';

/** Returns one lap and a second one up to just before Adenauer Forst. */
function createTourFixes() {
  const drive = simulateLaps({ lapCount: 2, lapTimeSec: 570 });
  const corner = corners.find(({ id }) => id === 'adenauer-forst');
  const endM =
    RUN_UP_M + track.lengthM + corner.entryDistM - track.startLine.distM - 45;
  return drive.fixes.filter(fix => fix.t < drive.getTimeAt(endM));
}

/** Opens every screen as a user would, and awaits `inspectScreen(name)` on each. */
export async function tourScreens(page, settings, inspectScreen) {
  const { t } = createI18n(settings.language);

  async function pressLabel(translationKey, screenName) {
    await page
      .getByRole('button', { name: new RegExp(`^${t(translationKey)}`) })
      .first()
      .click();
    if (screenName) {
      await inspectScreen(screenName);
    }
  }

  async function inspectAndReturn(translationKey, screenName) {
    await pressLabel(translationKey, screenName);
    await goBack();
  }

  async function goBack(screenCount = 1) {
    for (let count = 0; count < screenCount; count++) {
      await pressLabel('common.back');
    }
  }

  async function inspectTab(tabName) {
    await openTab(page, t(`common.tabs.${tabName}`));
    await inspectScreen(tabName);
  }

  await openPreview(page, {
    settings: {
      ...settings,
      disclaimerVersion: 0,
      hasSeenPermissionStep: false,
    },
    query: { at: TOUR_START_TIME, speed: 0, permission: 'undetermined' },
  });
  await inspectScreen('safetyNotice');
  await pressLabel('onboarding.notice.accept', 'permission');
  await pressLabel('onboarding.location.allow');
  await page.evaluate(() => window.preview.seedSeason());

  await inspectTab('trackInfo');
  await inspectAndReturn('trackInfo.webcams.cameras.11220', 'webcam');
  await inspectAndReturn('learn.cards.rehearsal.title', 'rehearsal');
  await pressLabel('learn.cards.quiz.title');
  await inspectAndReturn('learn.quiz.start', 'quiz');
  await pressLabel('learn.cards.guide.title', 'cornerGuide');
  await pressLabel('learn.quiz.directions.L', 'cornerDetail');
  await pressLabel('learn.detail.editNote', 'ownNote');
  await goBack(3);

  await inspectTab('settings');
  await inspectAndReturn('transfer.backup.action', 'backup');
  await inspectAndReturn('settings.showDisclaimer', 'safetyNoticeReview');
  await pressLabel('settings.about', 'about');
  await pressLabel('about.licences.title', 'licences');
  await page.getByRole('button', { name: /^@babel\/runtime/ }).click();
  await inspectScreen('licence');
  await goBack(3);

  await inspectTab('history');
  await inspectAndReturn('transfer.import.action', 'import');
  await page.getByTestId('session-row').first().click();
  await inspectScreen('sessionSummary');
  await pressLabel('sessions.studyBestLap', 'lapDetail');
  await pressLabel('compare.open', 'compare');
  await pressLabel('compare.reference', 'lapPicker');
  await goBack(2);
  await pressLabel('transfer.export.lapAction', 'export');
  await pressLabel('transfer.lapCard.title', 'lapCard');
  await goBack(4);

  await openTab(page, t('common.tabs.drive'));
  await playFixes(page, simulateRoad().fixes.slice(0, 110));
  await inspectScreen('navigationMode');
  await inspectAndReturn('visitor.places.categories.parking', 'places');
  await advanceClock(page, 300000);
  await pressLabel('drive.controls.startSession');
  await playFixes(page, createTourFixes());
  await advanceClock(page, 400);
  await inspectScreen('drive');
  await inspectAndReturn('drive.controls.help', 'help');
}
