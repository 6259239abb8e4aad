import logoUrl from '@/assets/logo.svg';

import styles from './logo.module.css';

export function Logo() {
  return (
    <span className={styles.logo}>
      <img src={logoUrl} alt="" width={36} height={36} />
      Longbed
    </span>
  );
}
