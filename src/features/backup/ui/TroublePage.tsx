import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { page, PageTitle, SafePage } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { Aside, Caption, Text } from '@/components/Text';

import { BackupExport } from './BackupExport';

interface Props {
  title: string;
  message: string;
  detail: string;
  onRetry: () => void;
  children?: ReactNode;
}

/** Stands in for the whole app when it cannot go on, and can always get the data out. */
export function TroublePage({ title, message, detail, onRetry, children }: Props): ReactNode {
  return (
    <SafePage>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[page.margins, layout.stack]}
      >
        <PageTitle title={title} />
        <Text tone="soft">{message}</Text>
        <Panel>
          <Caption>What went wrong</Caption>
          <Aside selectable tone="ink">
            {detail}
          </Aside>
        </Panel>
        <Button label="Try again" onPress={onRetry} />
        <BackupExport trigger={(action) => <Button look="plain" {...action} />} />
        {children}
      </ScrollView>
    </SafePage>
  );
}
