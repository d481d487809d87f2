import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { CategoryId } from '@/constants/categories';
import { listCategoryServices } from '@/constants/service-catalog';
import { useVisibleServices } from '@/hooks/catalog/use-visible-services';
import { useUser } from '@/hooks/home/use-home';
import { useLocale } from '@/hooks/use-locale';
import { ServiceList } from './ServiceList';

export function CategoryServices({ category }: { category: CategoryId }): ReactElement {
  const { t } = useLocale();
  const services = listCategoryServices(category);
  const visibleServices = useVisibleServices(services);
  const isUnverified = useUser()?.isIdentityVerified === false;
  const hasNationalServices = services.some((service) => service.access === 'national');

  return (
    <>
      <ServiceList services={visibleServices} />
      {hasNationalServices && isUnverified && (
        <Card>
          <ListRow
            icon="verified-user"
            title={t('identity.verify')}
            subtitle={t('identity.housingInvitation')}
            onPress={() => router.navigate('/verify-identity')}
          />
        </Card>
      )}
    </>
  );
}
