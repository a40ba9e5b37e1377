import { useNavigation } from '@react-navigation/native';
import { useShowToast } from '../../components/ui/Toast';

/** Returns a function that goes back to Profile and confirms the change there. */
export function useFinishChange(message: string): () => void {
  const navigation = useNavigation();
  const showToast = useShowToast();

  return () => {
    showToast({ message });
    navigation.navigate('Profile', undefined, { pop: true });
  };
}
