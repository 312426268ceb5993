import './push';
import './shell';
