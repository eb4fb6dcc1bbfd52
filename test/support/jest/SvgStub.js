import {View} from 'react-native';

// Metro compiles an imported .svg file to a component; tests need only a view.
export default function SvgStub(props) {
  return <View {...props} />;
}
