import { Component, createElement } from 'react';
import type { ModalProps } from 'react-native';

/** React Native's Jest mock of Modal, plus the `onDismiss` event that iOS sends. */
export class FakeModal extends Component<ModalProps> {
  override componentDidUpdate(previousProps: ModalProps) {
    if (previousProps.visible && !this.props.visible) {
      this.props.onDismiss?.();
    }
  }

  override render() {
    return this.props.visible === false
      ? null
      : createElement('Modal', this.props);
  }
}
