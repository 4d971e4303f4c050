import type { ReactNode } from "react";
import { Page } from "./Page";
import { Placeholder } from "./Placeholder";

export function LoadingPage(): ReactNode {
  return (
    <Page>
      <Placeholder />
    </Page>
  );
}
