import { useEffect, useState } from 'react';
import { corners } from '../../src/track';
import { findLocalVoice } from '../standIns/browserSpeech';

const REFRESH_INTERVAL_MS = 200;
const MAX_CAPTION_COUNT = 6;

function describeVoice({ services, runtime }) {
  const voice = findLocalVoice(runtime.i18n.language);
  if (!voice) {
    return 'this browser has no local voice';
  }
  if (!navigator.userActivation.hasBeenActive) {
    return 'click the page to allow sound';
  }
  return services.clock.getSpeed() > 1 ? 'silent while sped up' : voice.name;
}

/** Replaces the phonetic spelling that ends a note with the real name. */
function formatCaption(text) {
  const corner = corners.find(({ spokenNames }) =>
    text.endsWith(`, ${spokenNames.en}`),
  );
  return corner ? text.replace(corner.spokenNames.en, corner.name) : text;
}

function readSnapshot(preview) {
  const { speech, links } = preview.services;
  return {
    progress: preview.player.getProgress(),
    voiceDescription: describeVoice(preview),
    utterances: speech.utterances.slice(-MAX_CAPTION_COUNT).reverse(),
    lastUrl: links.openedUrls.at(-1),
  };
}

/** Shows the route's progress, the captions and the last link of the app. */
export function PlaybackMonitor({ preview }) {
  const [snapshot, setSnapshot] = useState(() => readSnapshot(preview));

  useEffect(() => {
    const timerId = setInterval(
      () => setSnapshot(readSnapshot(preview)),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timerId);
  }, [preview]);

  return (
    <>
      <label>
        Progress
        <progress value={snapshot.progress} />
      </label>
      {snapshot.lastUrl ? <p>A phone would open {snapshot.lastUrl}</p> : null}
      <section>
        <h3>Captions ({snapshot.voiceDescription})</h3>
        <ol aria-label="Captions">
          {snapshot.utterances.map(({ text }, index) => (
            <li key={index}>{formatCaption(text)}</li>
          ))}
        </ol>
      </section>
    </>
  );
}
