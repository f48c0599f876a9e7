import { addIntentConversion } from './with-shared-text-files';

const MAIN_ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    setTheme(R.style.AppTheme);
    super.onCreate(null)
  }
}`;

test('converts the launch intent before the libraries read it', () => {
  expect(addIntentConversion(MAIN_ACTIVITY)).toContain('convertTextFileShare(intent)\n    super.onCreate(null)');
});

test('leaves a converted activity unchanged', () => {
  const source = addIntentConversion(MAIN_ACTIVITY);

  expect(addIntentConversion(source)).toBe(source);
});

test('throws for an activity without onCreate', () => {
  expect(() => addIntentConversion('class MainActivity : ReactActivity()')).toThrow('must override onCreate');
});
