import {useStore} from 'zustand';
import {bannerStore, tapBanner} from '../standIns/notifier';

const Banners = (): React.JSX.Element => {
  const {banners} = useStore(bannerStore);
  return (
    <section className="banners" aria-label="System notifications">
      {banners.map(banner => (
        <button key={banner.id} onClick={() => tapBanner(banner)}>
          <b>{banner.title}</b> {banner.body}
        </button>
      ))}
    </section>
  );
};

export default Banners;
