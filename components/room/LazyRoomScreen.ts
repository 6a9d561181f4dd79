import { lazyComponent } from '@/components/ui/lazyComponent';

export const LazyRoomScreen = lazyComponent(async () => (await import('./RoomScreen')).RoomScreen);
