import { useNavigation } from '@react-navigation/native';

/** Closes the open server, since its connection would keep the old address, and edits its profile. */
export function useEditServer(profileId: string) {
  const navigation = useNavigation();
  return () =>
    navigation.reset({
      index: 1,
      routes: [{ name: 'Profiles' }, { name: 'ProfileEditor', params: { profileId } }],
    });
}
