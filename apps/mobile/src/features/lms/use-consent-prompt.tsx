import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirm } from '../../ui/confirm';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

const TRANSLATED_ATTRIBUTE_NAMES = ['uid', 'mail', 'displayName'] as const;

/** Returns a function that asks whether the IdP may release `attributeNames` to manaba. */
export function useConsentPrompt(): (attributeNames: string[]) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (attributeNames) =>
    confirm({
      title: t('lms.consent.title'),
      message: t('lms.consent.message'),
      content: <AttributeList attributeNames={attributeNames} />,
      confirmLabel: t('lms.consent.agree'),
    });
}

function AttributeList({ attributeNames }: { attributeNames: string[] }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function formatAttribute(attributeName: string): string {
    const translatedName = TRANSLATED_ATTRIBUTE_NAMES.find((name) => name === attributeName);
    return translatedName ? t(`lms.consent.attribute.${translatedName}`) : attributeName;
  }

  return (
    <View style={styles.list}>
      {attributeNames.map((attributeName) => (
        <Text key={attributeName} weight="semibold">
          {formatAttribute(attributeName)}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.banner,
    backgroundColor: colors.background,
  },
}));
