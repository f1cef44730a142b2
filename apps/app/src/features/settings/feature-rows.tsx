import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeatures } from '../../shell/feature.ts';
import { Divider, ListCard } from '../../ui/card.tsx';

/** A row may render nothing. Its slot then has no height, which clips its divider away. */
export function FeatureRows(): ReactNode {
  const features = useFeatures();
  return (
    <ListCard>
      <View style={styles.list}>
        {features.map(
          ({ SettingsRow }, index) =>
            SettingsRow && (
              <View key={index} style={styles.slot}>
                <SettingsRow />
                <View role="separator" style={styles.divider}>
                  <Divider />
                </View>
              </View>
            ),
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // Moves the first row's divider under the card's border.
  list: { marginTop: -1 },
  slot: { overflow: 'hidden' },
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
});
