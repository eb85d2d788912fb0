import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {BlockingMessage, GradientScreen} from './GradientScreen';

/** Replaces `children` with `UnexpectedErrorScreen` when they throw. Retry mounts them again. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (this.state.hasError) {
      return (
        <UnexpectedErrorScreen
          onRetry={() => this.setState({hasError: false})}
        />
      );
    }
    return this.props.children;
  }
}

function UnexpectedErrorScreen({onRetry}) {
  const {t} = useTranslation();

  return (
    <GradientScreen
      footer={
        <Button
          label={t('common.retry')}
          variant="headerButton"
          onPress={onRetry}
        />
      }
    >
      <BlockingMessage
        icon="alert-circle-outline"
        title={t('launch.error.title')}
        message={t('launch.error.message')}
      />
    </GradientScreen>
  );
}
