interface Player {
  /** Seconds. */
  currentTime: number;
  muted: boolean;
  play(): void;
  pause(): void;
}

export interface Track {
  player: Player;
  durationSec: number;
}

/** A seek interrupts playback for a moment, so a smaller drift is left alone. */
const MAX_DRIFT_SEC = 0.15;
/** A player at its end would start again when told to play. */
const END_TOLERANCE_SEC = 0.05;

const hasEnded = ({ durationSec }: Track, positionSec: number) => positionSec >= durationSec - END_TOLERANCE_SEC;

/** Drives two players as one. The longer track is the clock, and the shorter one holds its last frame. */
export function createSyncedPlayback(tracks: [Track, Track]) {
  const [leader, follower] = tracks[0].durationSec >= tracks[1].durationSec ? tracks : [tracks[1], tracks[0]];

  function seek(positionSec: number): void {
    for (const { player, durationSec } of tracks) player.currentTime = Math.min(positionSec, durationSec);
  }

  return {
    durationSec: leader.durationSec,
    seek,
    play(): void {
      const positionSec = hasEnded(leader, leader.player.currentTime) ? 0 : leader.player.currentTime;
      seek(positionSec);
      for (const track of tracks) if (!hasEnded(track, positionSec)) track.player.play();
    },
    pause: () => tracks.forEach(({ player }) => player.pause()),
    selectAudio: (audibleIndex: number) =>
      tracks.forEach(({ player }, index) => (player.muted = index !== audibleIndex)),
    /** Removes drift between the players, and returns where they are. */
    synchronize() {
      const positionSec = leader.player.currentTime;
      const driftSec = Math.abs(follower.player.currentTime - positionSec);
      if (driftSec > MAX_DRIFT_SEC && !hasEnded(follower, positionSec)) follower.player.currentTime = positionSec;
      return { positionSec, hasEnded: hasEnded(leader, positionSec) };
    },
  };
}
