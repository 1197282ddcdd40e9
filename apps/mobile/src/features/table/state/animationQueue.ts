import { createFrames, getFrameDurationMs, type Frame, type MatchView } from '@card-table/engine';

import type { TableUpdate, TurnTimer } from '../tableSession';

/** What the table shows at one moment. */
export interface Scene {
  id: number;
  frame: Frame;
  /** The view that the frame leads to. */
  view: MatchView;
  /** Set while the frame is on its way to `view`; the table then still describes this one. */
  previousView: MatchView | null;
  timer: TurnTimer | null;
}

interface AnimationQueue {
  enqueue: (update: TableUpdate) => void;
  stop: () => void;
}

interface QueueOptions {
  paceScale: number;
  showScene: (scene: Scene) => void;
  /** Called when the last queued scene has had its time. */
  onIdle: () => void;
}

/** With this many updates waiting, cards no longer wait for each other to land. */
const FAST_FORWARD_UPDATE_COUNT = 2;
/** With this many, the queue drops all but the newest. */
const SKIP_UPDATE_COUNT = 12;

/** Shows each update frame by frame, and fast-forwards when it falls behind. */
export function createAnimationQueue({
  paceScale,
  showScene,
  onIdle,
}: QueueOptions): AnimationQueue {
  let updates: TableUpdate[] = [];
  let scenes: Scene[] = [];
  let latestView: MatchView | null = null;
  let nextSceneId = 0;
  let timeout: ReturnType<typeof setTimeout> | null = null;

  function createScenes({ view, events, timer }: TableUpdate): Scene[] {
    const previousView = latestView ?? view;
    latestView = view;
    const frames = createFrames(previousView.round.zones, paceScale === 0 ? [] : events);
    return frames.map((frame, index) => {
      nextSceneId += 1;
      if (index < frames.length - 1)
        return { id: nextSceneId, frame, view, previousView, timer: null };
      const finalFrame = { ...frame, zones: view.round.zones };
      return { id: nextSceneId, frame: finalFrame, view, previousView: null, timer };
    });
  }

  function takeScene(): Scene | undefined {
    if (scenes.length === 0) {
      const update = updates.shift();
      scenes = update ? createScenes(update) : [];
    }
    return scenes.shift();
  }

  function showNextScene(): void {
    timeout = null;
    for (let scene = takeScene(); scene; scene = takeScene()) {
      showScene(scene);
      const { frame } = scene;
      const isFastForwarding =
        updates.length >= FAST_FORWARD_UPDATE_COUNT && !frame.hold && !frame.isDeal;
      const durationMs = isFastForwarding ? 0 : getFrameDurationMs(frame) * paceScale;
      if (durationMs > 0) {
        timeout = setTimeout(showNextScene, durationMs);
        return;
      }
    }
    onIdle();
  }

  return {
    enqueue(update) {
      // The events of an update apply to the view before it, so they go when that one does.
      updates =
        updates.length >= SKIP_UPDATE_COUNT ? [{ ...update, events: [] }] : [...updates, update];
      if (timeout === null) showNextScene();
    },
    stop() {
      if (timeout !== null) clearTimeout(timeout);
      timeout = null;
    },
  };
}
