import { ProblemPage } from '../../components/frame/ProblemPage.js';
import { common } from '../../strings/common.js';
import { problemText } from '../../strings/problems.js';

/** @param {import('../../routes/routeTable.js').ScreenProps<'NotFound'>} props */
export function NotFoundScreen({ navigation }) {
  return (
    <ProblemPage
      title={problemText.notFoundTitle}
      body={problemText.notFound}
      action={common.goHome}
      onAction={() => navigation.popTo('Tabs', { screen: 'Today' })}
    />
  );
}
