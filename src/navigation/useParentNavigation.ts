import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ParentParamList } from './types';

export function useParentNavigation(): NativeStackNavigationProp<ParentParamList> {
  return useNavigation() as unknown as NativeStackNavigationProp<ParentParamList>;
}
