export const listSpeakers = (lines: readonly { speaker: string }[]): string[] => [
  ...new Set(lines.map((line) => line.speaker)),
];

const splitName = (name: string) =>
  name
    .toLowerCase()
    .split(/[\s,()（）]+/)
    .filter(Boolean);

/** Returns the speaker that the user plays: `chosenRole` while the script has it, else the one `projectRole` names. */
export function resolveRole(
  speakers: readonly string[],
  chosenRole: string | null,
  projectRole: string,
): string | null {
  if (chosenRole !== null && speakers.includes(chosenRole)) return chosenRole;
  if (speakers.length === 1) return speakers[0] ?? null;
  const roleWords = splitName(projectRole);
  return (
    speakers.find((speaker) => splitName(speaker).join() === roleWords.join()) ??
    speakers.find((speaker) => splitName(speaker).every((word) => roleWords.includes(word))) ??
    null
  );
}

/** Turns a cue in capitals, "DR. ABARA", into "Dr. Abara" for use in a sentence. */
export function formatSpeakerName(speaker: string): string {
  if (speaker !== speaker.toUpperCase()) return speaker;
  return speaker
    .toLowerCase()
    .replace(/(^|[\s'’-])(\S)/g, (_, before: string, letter: string) => before + letter.toUpperCase());
}

export const MAX_SPEAKER_LENGTH = 40;

/** Returns the speaker whose name is `typedName` in any letter case. */
export const matchSpeaker = (speakers: readonly string[], typedName: string): string | undefined =>
  speakers.find((speaker) => speaker.toLowerCase() === typedName.trim().toLowerCase());
