const HomeClassCards = (): null => null;

export default HomeClassCards;
