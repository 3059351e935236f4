import { Hint } from '../../components/Hint';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ClaudeDesktopSetting } from '../../components/settings/ClaudeDesktopSetting';
import { DefaultFontSetting } from '../../components/settings/DefaultFontSetting';

export function SettingsScreen() {
  return (
    <Screen back scroll title="Settings">
      <Section title="Default font">
        <DefaultFontSetting />
      </Section>
      <ClaudeDesktopSetting />
      <Section title="Privacy">
        <Hint>
          There is no account, and the app collects no data. Your notes are on this device and in
          your own notes folder.
        </Hint>
      </Section>
    </Screen>
  );
}
