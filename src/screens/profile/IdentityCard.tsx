import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import type { CurrentUser } from '../../services/api/accountsApi';

export type IdentityCardProps = { user: CurrentUser };

export function IdentityCard({ user }: IdentityCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Card style={tw`flex-row items-center gap-3.5 p-4`}>
      <Avatar name={user.displayName} uri={user.avatarUrl} size={60} />
      <View style={tw`flex-1 items-start gap-1`}>
        <Text variant="heading" numberOfLines={2} style={tw`max-w-full`}>
          {user.displayName}
        </Text>
        {user.businessName !== null && (
          <View style={tw`max-w-full flex-row`}>
            <Badge label={user.businessName} tone="accent" icon={Store} />
          </View>
        )}
        <View style={tw`flex-row items-center gap-1`}>
          <Icon glyph={CircleCheck} size={14} color="success" />
          <Text variant="caption" color="secondary" style={tw`shrink`}>
            E-mail and phone verified
          </Text>
        </View>
      </View>
      <Button
        label="Edit"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}

function describeMissingStep(user: CurrentUser): string {
  if (!user.emailVerified) {
    return 'Verify your e-mail';
  }
  return user.phoneVerified ? 'Add your name' : 'Verify your phone';
}

export function UnfinishedSignUpCard({
  user,
}: IdentityCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Card style={tw`gap-4 p-4`}>
      <View style={tw`flex-row items-center gap-3.5`}>
        <IconCircle icon={ShieldCheck} size={60} />
        <View style={tw`flex-1 gap-1`}>
          <Text variant="heading" numberOfLines={1}>
            {user.email}
          </Text>
          <Text variant="secondary" color="secondary">
            {describeMissingStep(user)} to post, message and review.
          </Text>
        </View>
      </View>
      <Button
        label="Finish signing up"
        onPress={() => navigation.navigate('Auth')}
      />
    </Card>
  );
}
