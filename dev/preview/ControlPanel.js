import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { PlaybackMonitor } from './PlaybackMonitor';
import { SelectField } from './SelectField';

const ROUTE_LABELS = {
  flying: 'Flying laps',
  tourist: 'Tourist lap',
  shortcut: 'Leaves the circuit',
  road: 'Public road',
  remote: '2 km away',
  file: 'A file',
  none: 'No GPS signal',
};
const SPEED_LABELS = { 1: '1×', 2: '2×', 5: '5×', 10: '10×', 30: '30×' };
const PERMISSION_LABELS = {
  undetermined: 'Not asked',
  granted: 'Granted',
  approximate: 'Approximate',
  denied: 'Denied',
  disabled: 'Location off',
};
const ROTATION_LABELS = { portrait: 'Portrait', landscape: 'Landscape' };
const FEED_LABELS = {
  online: 'Online',
  slow: 'Slow',
  offline: 'Offline',
  refuse: 'Refuse',
};

const desktopQuery = window.matchMedia(
  '(min-width: 760px) and (min-height: 500px)',
);

function subscribeToDesktopQuery(listener) {
  desktopQuery.addEventListener('change', listener);
  return () => desktopQuery.removeEventListener('change', listener);
}

// A popover is in the top layer, so the phone frame does not clip it.
function showPopover(element) {
  element?.showPopover();
}

/** Renders nothing in a phone-sized window, which the app then fills. */
export function ControlPanel({ preview, controls }) {
  const state = useStore(controls.store);
  const { status: permission } = useStore(preview.runtime.location.store);
  const isDesktop = useSyncExternalStore(
    subscribeToDesktopQuery,
    () => desktopQuery.matches,
  );

  function handleFileChange(event) {
    const [file] = event.target.files;
    if (file) {
      controls.playFile(file);
    }
  }

  if (!isDesktop) {
    return null;
  }
  return (
    <aside
      ref={showPopover}
      popover="manual"
      aria-label="Preview controls"
      className="control-panel"
      data-rotation={state.rotation}
    >
      <h2>Preview</h2>
      <SelectField
        label="Route"
        labels={ROUTE_LABELS}
        value={state.route}
        onChange={controls.playRoute}
      />
      {state.route === 'file' ? (
        <label>
          Recording (GPX, CSV or VBO)
          <input type="file" onChange={handleFileChange} />
        </label>
      ) : null}
      {state.errorMessage ? <p role="alert">{state.errorMessage}</p> : null}
      <div className="columns">
        <button
          onClick={() => controls.updatePlayback({ isPaused: !state.isPaused })}
        >
          {state.isPaused ? 'Resume' : 'Pause'}
        </button>
        <button onClick={() => controls.playRoute(state.route)}>Restart</button>
        <SelectField
          label="Speed-up"
          labels={{ ...SPEED_LABELS, [state.speed]: `${state.speed}×` }}
          value={state.speed}
          onChange={speed => controls.updatePlayback({ speed: Number(speed) })}
        />
        <SelectField
          label="Rotation"
          labels={ROTATION_LABELS}
          value={state.rotation}
          onChange={controls.setRotation}
        />
        <SelectField
          label="Permission"
          labels={PERMISSION_LABELS}
          value={permission}
          onChange={controls.setPermission}
        />
        <SelectField
          label="Feeds"
          labels={FEED_LABELS}
          value={state.feeds}
          onChange={controls.setFeeds}
        />
      </div>
      <button disabled={state.isSeeding} onClick={controls.seedSeason}>
        {state.isSeeding ? 'Seeding…' : 'Seed a season'}
      </button>
      <PlaybackMonitor preview={preview} />
    </aside>
  );
}
