import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface NoticeProps extends PropsWithChildren {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  isError?: boolean;
}

/** A message that stays on the screen for as long as its cause does. */
export function Notice({
  title,
  detail,
  icon = CircleAlert,
  isError = false,
  children,
}: NoticeProps): ReactNode {
  useAnnouncement(title);
  return (
    <View
      role="alert"

      className={clsx(
        'flex-row items-center gap-3 rounded-control p-3',
        isError ? 'bg-danger-subtle' : 'bg-muted',
      )}
    >
      <Icon icon={icon} size={20} color={isError ? 'danger' : 'secondary'} />
      <View className="flex-1 gap-0.5">
        <Typography variant="control" color={isError ? 'danger' : 'primary'}>
          {title}
        </Typography>
        {detail !== undefined && (
          <Typography variant="caption" color="secondary">
            {detail}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}
