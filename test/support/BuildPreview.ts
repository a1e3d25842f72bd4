export {buildPreview as default} from '../../dev/PreviewHost';
