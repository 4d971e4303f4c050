import { useEffect, useState, type ReactNode } from "react";

// Held until the tab closes.
const lockTaken = new Promise<void>((resolve) => {
  void navigator.locks.request("tackline", () => new Promise(() => resolve()));
});

/** A browser lets only one tab of a profile open the database. */
export function OnlyTab({ children }: { children: ReactNode }): ReactNode {
  const [hasLock, setHasLock] = useState(false);
  useEffect(() => void lockTaken.then(() => setHasLock(true)), []);

  if (hasLock) return children;
  return (
    <p style={{ font: "20px sans-serif", margin: 24 }}>
      Tackline is open in another tab of this browser profile. Close that tab, or use another
      profile as a second phone.
    </p>
  );
}
