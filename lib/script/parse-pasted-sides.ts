import { parseMonologue } from './monologue';
import { parseScript } from './parse-script';

/** Parses `text` that the user says is a scene. Without any speaker in it, it is a monologue of `monologueSpeaker`. */
export function parsePastedSides(text: string, monologueSpeaker: string) {
  const lines = parseScript(text);
  const isMonologue = lines.length === 0;
  return { lines: isMonologue ? parseMonologue(text, monologueSpeaker) : lines, isMonologue };
}
