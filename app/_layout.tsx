import './globals.css';
import '@/locales/i18n';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ThemeRoot } from '@/components/frame/ThemeRoot';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SafeArea } from '@/components/ui/SafeArea';
import { ToastView } from '@/components/ui/ToastView';

export default function RootLayout(): ReactNode {
  return (
    <ThemeRoot>
      <SafeArea>
        <Stack screenOptions={{ headerShown: false }} />
      </SafeArea>
      <ConfirmDialog />
      <ToastView />
    </ThemeRoot>
  );
}
