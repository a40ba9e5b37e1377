import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { Notice } from '../../components/ui/Notice';

export function SharingNote(): ReactElement {
  return (
    <Notice
      icon={Megaphone}
      message="We also share your title, price, area and cover photo on Boltyard’s Facebook, X, Tumblr and Pinterest accounts."
    />
  );
}
