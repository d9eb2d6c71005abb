import { use, useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { ScrollingContext } from '../frame/Scroller';

type RevealedProps = ViewProps & {
  /** Each new value, other than null, is a moment to scroll. */
  cue: number | string | null;
};

/** A part of a form that the `Scroller` around it brings into view. */
export function Revealed({ cue, ...view }: RevealedProps): ReactElement {
  const scrolling = use(ScrollingContext);
  const part = useRef<View>(null);
  useEffect(() => {
    if (cue !== null && part.current) scrolling?.reveal(part.current);
  }, [cue, scrolling]);

  return <View ref={part} collapsable={false} {...view} />;
}
