import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withMainActivity } from 'expo/config-plugins';

/** Android can take the app switcher's snapshot before JavaScript has drawn its cover. */
export function withoutRecentsScreenshot(config: ExpoConfig): ExpoConfig {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'twofold-recents-screenshot',
      src: mod.modResults.contents,
      newSrc: '    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
}
