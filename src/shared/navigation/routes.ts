import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RootStackParamList = {
  ServerSetup: undefined;
  ServerIdentityChanged: undefined;
  SignIn: undefined;
  SingleSignOn: undefined;
  Home: undefined;
  Workspace: { projectId: string };
  Feedback: undefined;
  Licences: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
