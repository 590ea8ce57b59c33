import { FlatList, InteractionManager } from 'react-native';

// react-native-web draws further rows in an idle callback, which Chromium can put off for good
// on a still page. Given a deadline, it uses a timer instead.
InteractionManager.setDeadline(16);

export default FlatList;
