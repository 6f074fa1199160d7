import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureStore } from '@/platform/secureStore';
import { createStorage } from '@/services/storage';

export const storage = createStorage({ plain: AsyncStorage, secure: secureStore });
