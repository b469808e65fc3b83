import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ChoiceBar } from '@/components/ChoiceBar';
import { layout } from '@/components/layout';
import { MenuRow } from '@/components/MenuRow';
import { WriteFailure } from '@/components/Notice';
import { PageScroll, PageTitle } from '@/components/Page';
import { Panel, RowPanel, Section } from '@/components/Panel';
import { Aside, Text } from '@/components/Text';
import { BackupExport } from '@/features/backup/ui/BackupExport';
import { BackupImport } from '@/features/backup/ui/BackupImport';
import { EraseEverything } from '@/features/backup/ui/EraseEverything';
import { setPreferences } from '@/features/ledger/logic/changes';
import { useLedger, useLedgerStore } from '@/features/ledger/state/useLedger';
import { useWrite } from '@/hooks/useWrite';

import { expo as appConfig } from '../../../../app.json';

import { CurrencySetting } from './CurrencySetting';
import { WeekStartSetting } from './WeekStartSetting';

const THEME_NAMES = { dark: 'Dark', light: 'Light', system: 'System' };

function ThemeSetting(): ReactNode {
  const store = useLedgerStore();
  const write = useWrite();
  return (
    <Section title="Theme">
      <ChoiceBar
        label="Theme"
        on="canvas"
        options={THEME_NAMES}
        value={useLedger(({ settings }) => settings.theme)}
        onChange={(theme) => write.attempt(() => store.apply(setPreferences, { theme }))}
      />
      <WriteFailure write={write} />
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const limitsOn = useLedger(({ limits }) => Object.values(limits.enabled).filter(Boolean).length);
  const locationCount = useLedger(({ locations }) => locations.length);
  return (
    <PageScroll>
      <PageTitle title="Settings" />
      <RowPanel>
        <MenuRow
          icon="shield-checkmark-outline"
          label="Limits"
          value={limitsOn > 0 ? `${limitsOn} on` : 'None set'}
          onPress={() => navigation.navigate('Limits')}
        />
        <MenuRow
          icon="location-outline"
          label="Locations"
          value={String(locationCount)}
          onPress={() => navigation.navigate('Locations')}
        />
        <CurrencySetting />
        <WeekStartSetting />
      </RowPanel>
      <ThemeSetting />
      <Section title="Your data">
        <RowPanel>
          <BackupExport trigger={(action) => <MenuRow icon="share-outline" {...action} />} />
          <BackupImport trigger={(action) => <MenuRow icon="download-outline" {...action} />} />
          <EraseEverything
            trigger={(action) => <MenuRow icon="trash-outline" isDanger {...action} />}
          />
        </RowPanel>
        <Aside>
          Your data is kept on this device alone, so a file you export is your only backup.
        </Aside>
      </Section>
      <Panel style={layout.tightStack}>
        <Text variant="heading">{`Antebook ${appConfig.version}`}</Text>
        <Aside>
          No account, no tracking and no network. Nothing you enter is collected or shared.
        </Aside>
      </Panel>
    </PageScroll>
  );
}
