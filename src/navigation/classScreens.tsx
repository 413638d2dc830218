import BookingDetail from '../screens/classes/BookingDetail';
import ClassDetail from '../screens/classes/ClassDetail';
import Classes from '../screens/classes/Classes';
import Review from '../screens/reviews/Review';
import {Stack} from './stack';

export const classScreens = (
  <>
    <Stack.Screen name="Classes" component={Classes} />
    <Stack.Screen name="ClassDetail" component={ClassDetail} />
    <Stack.Screen name="BookingDetail" component={BookingDetail} />
    <Stack.Screen name="Review" component={Review} />
  </>
);
