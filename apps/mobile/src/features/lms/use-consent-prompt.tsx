import CheckIcon from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../ui/confirm';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';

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

  function formatAttribute(attributeName: string): string {
    const translatedName = TRANSLATED_ATTRIBUTE_NAMES.find((name) => name === attributeName);
    return translatedName ? t(`lms.consent.attribute.${translatedName}`) : attributeName;
  }

  return (
    <ListGroup>
      {attributeNames.map((attributeName) => (
        <ListRow key={attributeName} icon={CheckIcon} title={formatAttribute(attributeName)} />
      ))}
    </ListGroup>
  );
}
