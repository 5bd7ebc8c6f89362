import { useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { DATA_SOURCE_LABELS } from '../browser/dataSources';
import { BillingControls } from './BillingControls';
import { CloudControls } from './CloudControls';
import { PanelButton, PanelRow, PanelSection, PanelSwitch, PanelText } from './PanelParts';
import { SpeechControls } from './SpeechControls';

export function DevPanel({ preview, height }) {
  const { services, dataSource, isRunning } = useStore(preview.store);
  const { network } = services;
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);

  return (
    <ScrollView style={[styles.panel, { height }]} contentContainerStyle={styles.content}>
      <SpeechControls services={services} />
      <PanelSection title="Phone">
        <PanelSwitch
          label="Offline"
          value={!isOnline}
          onValueChange={(isOffline) => network.controls.setOnline(!isOffline)}
        />
        <PanelRow>
          <PanelButton label="Relaunch" onPress={() => preview.restart()} />
        </PanelRow>
      </PanelSection>
      <PanelSection title="Sample data">
        <PanelRow>
          {Object.entries(DATA_SOURCE_LABELS).map(([name, label]) => (
            <PanelButton
              key={name}
              label={label}
              isSelected={name === dataSource}
              onPress={() => preview.selectDataSource(name)}
            />
          ))}
        </PanelRow>
        {!isRunning && <PanelText>Loading…</PanelText>}
      </PanelSection>
      <BillingControls services={services} />
      <CloudControls services={services} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 420 },
  content: { gap: 12 },
});
