import type { ComponentType, ReactNode, Ref } from 'react';
import type { StatusBarProps, StyleProp, ViewStyle } from 'react-native';

import type { SourceFile } from '@data/files/FileStore';

export interface CameraHandle {
  takePhoto(): Promise<SourceFile>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isActive: boolean;
  isFlashOn: boolean;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface CodeScannerViewProps {
  isActive: boolean;
  /** Called with a QR code's text, repeatedly while the code is in view. */
  onCode(text: string): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface PdfViewProps {
  uri: string;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

/** Shows a self-contained document. It cannot navigate and takes no touches. */
export interface HtmlViewProps {
  html: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** Open while mounted: an inline calendar on iOS, a dialog on Android. */
export interface DatePickerProps {
  /** A calendar date, YYYY-MM-DD. */
  value: string;
  minimumDate?: string;
  accentColor: string;
  colorScheme: 'light' | 'dark';
  onSelect(date: string): void;
  onDismiss(): void;
}

export interface MenuAction {
  id: string;
  label: string;
  isSelected?: boolean;
  isDestructive?: boolean;
  onSelect(): void;
}

/** A pull-down menu. `children` is its anchor and must not handle presses itself. */
export interface MenuProps {
  accessibilityLabel: string;
  actions: MenuAction[];
  children: ReactNode;
}

export interface NativeViews {
  CameraView: ComponentType<CameraViewProps>;
  CodeScannerView: ComponentType<CodeScannerViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Menu: ComponentType<MenuProps>;
  StatusBar: ComponentType<StatusBarProps>;
}
