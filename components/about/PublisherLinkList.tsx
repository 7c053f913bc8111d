import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowBanner } from '@/components/ui/RowBanner';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useServices } from '@/store/StoreProvider';

interface ExternalLinkRowProps {
  icon: IconName;
  title: string;
  url: string;
  /** The readable form of `url`, shown if no app opens it. */
  address?: string;
}

function ExternalLinkRow({ url, address = url, ...rowProps }: ExternalLinkRowProps): ReactNode {
  const openAction = useAsyncAction(() => Linking.openURL(url));
  return (
    <>
      <ListRow
        trailing={<Icon name="open-outline" size={18} color="tertiaryLabel" />}
        onPress={openAction.runAction}
        {...rowProps}
      />
      {openAction.error && <RowBanner message={`That didn’t open. The address is ${address}`} />}
    </>
  );
}

export function PublisherLinkList(): ReactNode {
  const { privacyPolicyUrl, accountDeletionUrl, supportEmail } = useServices().publisherLinks;
  const links = compact<ExternalLinkRowProps | '' | undefined>([
    privacyPolicyUrl && {
      icon: 'document-text-outline',
      title: 'Privacy policy',
      url: privacyPolicyUrl,
    },
    accountDeletionUrl && {
      icon: 'person-remove-outline',
      title: 'How to delete your account',
      url: accountDeletionUrl,
    },
    supportEmail && {
      icon: 'mail-outline',
      title: 'Email support',
      url: `mailto:${supportEmail}`,
      address: supportEmail,
    },
  ]);
  if (links.length === 0) return null;
  return (
    <RowGroup title="Find out more">
      {links.map((link) => (
        <ExternalLinkRow key={link.title} {...link} />
      ))}
    </RowGroup>
  );
}
