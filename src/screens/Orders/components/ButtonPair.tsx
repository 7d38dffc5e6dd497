import type { ComponentProps } from 'react';
import { ProblemBanner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Row } from '@components/shared/Layout';

export type ButtonProps = ComponentProps<typeof Button>;

interface Props {
  main: ButtonProps;
  other: ButtonProps;
  /** Why the main action was refused. */
  error: unknown;
}

/** The foot of a screen with two ways on. */
export function ButtonPair({ main, other, error }: Props) {
  return (
    <>
      <ProblemBanner error={error} />
      <Row wrap>
        <Button grow kind="secondary" {...other} />
        <Button grow {...main} />
      </Row>
    </>
  );
}
