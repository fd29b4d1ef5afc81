import { useTranslation } from 'react-i18next';

import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function RemarksSection({ remarks }: { remarks: string }) {
  const { t } = useTranslation();
  if (remarks === '') return null;
  return (
    <Section title={t('course.remarks')}>
      <Card>
        <Text selectable>{remarks}</Text>
      </Card>
    </Section>
  );
}
