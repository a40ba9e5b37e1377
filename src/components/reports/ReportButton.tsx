import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ReportSheet } from './ReportSheet';
import { type ReportTarget, useReportSheet } from './useReportSheet';

export type ReportButtonProps = {
  target: ReportTarget;
  variant: 'labelled' | 'header' | 'compact';
};

/** A button with its own Report sheet. */
export function ReportButton({
  target,
  variant,
}: ReportButtonProps): ReactElement {
  const controller = useReportSheet();
  const props = {
    label: `Report this ${target.targetType}`,
    icon: Flag,
    onPress: () => controller.open(target),
  };
  return (
    <>
      {variant === 'labelled' && (
        <Button {...props} variant="plain" size="small" />
      )}
      {variant === 'header' && <IconButton {...props} />}
      {variant === 'compact' && (
        <IconButton {...props} variant="plain" size={24} color="tertiary" />
      )}
      <ReportSheet controller={controller} />
    </>
  );
}
