export { installPeers as setup } from '@/scripts/peers';
