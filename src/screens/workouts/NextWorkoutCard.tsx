const NextWorkoutCard = (): null => null;

export default NextWorkoutCard;
