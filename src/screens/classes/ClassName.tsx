import Text from '../../components/Text';

const MAX_HEADER_NAME_LENGTH = 20;

/** Returns `name` unless the screen header could truncate it. */
export const getHeaderName = (name: string | undefined): string | undefined =>
  name !== undefined && name.length <= MAX_HEADER_NAME_LENGTH
    ? name
    : undefined;

/** Draws a `name` that is too long for the screen header. */
const ClassName = ({name}: {name: string}): React.JSX.Element | null =>
  getHeaderName(name) === undefined ? (
    <Text variant="figure" role="heading">
      {name}
    </Text>
  ) : null;

export default ClassName;
