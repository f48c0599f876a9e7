import { startCueRunner } from './cue-runner';
import { getPauseMs } from './line-timing';

const LINES = [
  { id: 'partner-1', text: 'You kept the ticket.', spokenDurationMs: 1500 },
  { id: 'own', text: 'I keep everything.', spokenDurationMs: 3000 },
  { id: 'partner-2', text: 'So go.', spokenDurationMs: null },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startRunner(options = {}) {
  let finishLine = () => {};
  return startCueRunner({
    lines: LINES,
    pauseScale: 1,
    shouldPerform: (line) => line.id !== 'own',
    performLine: () =>
      new Promise<void>((resolve) => {
        finishLine = resolve;
        setTimeout(resolve, 1000);
      }),
    stopLine: () => finishLine(),
    onCue: () => {},
    onError: () => {},
    ...options,
  });
}

const listTimesMs = (runner) => runner.stop().map(({ atMs }) => atMs);

test('speaks the partner’s lines and pauses for the rehearsed length of the user’s', async () => {
  const runner = startRunner();

  await jest.runAllTimersAsync();

  expect(runner.stop()).toEqual([
    { scriptLineId: 'partner-1', atMs: 0 },
    { scriptLineId: 'own', atMs: 1000 },
    { scriptLineId: 'partner-2', atMs: 4000 },
  ]);
});

test('scales the pauses', async () => {
  const runner = startRunner({ pauseScale: 1.5 });

  await jest.runAllTimersAsync();

  expect(listTimesMs(runner)).toEqual([0, 1000, 5500]);
});

test('advancing during a spoken line skips only that line', async () => {
  const runner = startRunner();
  await jest.advanceTimersByTimeAsync(400);

  runner.advance();
  await jest.runAllTimersAsync();

  expect(listTimesMs(runner)).toEqual([0, 400, 3400]);
});

test('cues nothing after it is stopped', async () => {
  const onCue = jest.fn();

  startRunner({ onCue }).stop();
  await jest.runAllTimersAsync();

  expect(onCue.mock.calls).toEqual([[0]]);
});

test('a failed voice leaves a pause and the scene goes on', async () => {
  const runner = startRunner({ performLine: () => Promise.reject(new Error('No voice')) });

  await jest.runAllTimersAsync();

  expect(listTimesMs(runner)).toEqual([0, 1500, 4500]);
});

test.each([
  ['So go.', 1320],
  ['行きなさい', 1900],
])('the pause for the unrehearsed line %s comes from its length', (text, expectedMs) => {
  expect(getPauseMs({ text, spokenDurationMs: null }, 1)).toBe(expectedMs);
});
