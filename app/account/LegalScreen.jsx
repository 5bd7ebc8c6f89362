import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { LEGAL_DOCUMENTS } from '../../constants/legalDocuments';
import { SPACING } from '../../constants/tokens';

export function LegalScreen({ navigation, route }) {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.document];

  return (
    <Screen header={<ScreenHeader compactTitle={title} onBack={navigation.goBack} />}>
      <ScreenHeader overline="Repcall" title={title} />
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading} style={styles.section}>
          <Text role="heading" variant="headline">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="muted" selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
