import {useEffect, useState} from 'react';
import {Image} from 'react-native';
import {fitSize} from 'domain/fitSize';

const MAX_SIZE = {width: 112, height: 38};

/** Takes the logo's own proportions, so that it aligns right as in the report. */
export function ReportLogo({uri, style}) {
  const [size, setSize] = useState(MAX_SIZE);

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setSize(fitSize({width, height}, MAX_SIZE)),
      () => setSize(MAX_SIZE),
    );
  }, [uri]);

  return (
    <Image
      aria-hidden
      source={{uri}}
      resizeMode="contain"
      style={[size, style]}
    />
  );
}
