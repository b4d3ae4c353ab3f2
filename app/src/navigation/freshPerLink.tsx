import type { FunctionComponent } from 'react';

/** A form takes its values from a link once. A further link to the open screen starts it anew. */
export function freshPerLink<Props extends { route: { params?: object } }>(
  Screen: FunctionComponent<Props>,
): FunctionComponent<Props> {
  return function FreshScreen(props) {
    return <Screen key={JSON.stringify(props.route.params)} {...props} />;
  };
}
