import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { desktopInput } from '@/platform/desktopInput';

interface FileDropProps {
  /** Without it, files are left to the browser. */
  onFiles?: (files: File[]) => void;
  children: ReactNode;
}

/** Takes files that are pasted or dropped anywhere inside it. */
export function FileDrop({ onFiles, children }: FileDropProps): ReactNode {
  const { t } = useTranslation('timeline');
  const view = useRef<View>(null);
  const [isOver, setOver] = useState(false);
  const take = useEffectEvent((files: File[]) => onFiles?.(files));
  const isEnabled = onFiles !== undefined;

  useEffect(() => {
    if (!view.current || !isEnabled) return;
    return desktopInput.watchFiles(view.current, {
      onFiles: (files) => take(files),
      onDragChange: setOver,
    });
  }, [isEnabled]);

  return (
    <View ref={view} className="flex-1">
      {children}
      {isOver && (
        <View className="pointer-events-none absolute inset-2 rounded-3xl border-2 border-dashed border-accent bg-page/90">
          <EmptyState icon={Upload} title={t('composer.drop')} />
        </View>
      )}
    </View>
  );
}
