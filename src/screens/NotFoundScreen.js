import { Message } from '../components/Message.js';
import { common, problemText, screenTitles } from '../strings.js';

/** @param {import('../routes/routeList.js').StackProps<'NotFound'>} props */
export function NotFoundScreen({ navigation }) {
  return (
    <Message
      title={screenTitles.NotFound}
      body={problemText.notFound}
      action={common.goHome}
      onAction={() => navigation.popTo('Tabs', { screen: 'Today' })}
    />
  );
}
