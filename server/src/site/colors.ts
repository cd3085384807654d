/** The app's colours that the server's pages use. A test holds them to the app's table. */
export const PAGE_COLORS = {
  light: {
    page: '#EDE5D8',
    paper: '#F8F3E9',
    well: '#E2D9C8',
    line: '#CFC4B0',
    ink: '#33291D',
    faded: '#62584A',
    fern: '#04694C',
    river: '#1B5E8C',
    onFill: '#FBF8F1',
  },
  dark: {
    page: '#1A1816',
    paper: '#24211D',
    well: '#322E29',
    line: '#48423A',
    ink: '#F5F0E6',
    faded: '#B8AFA3',
    fern: '#3FC074',
    river: '#5CBDF0',
    onFill: '#12190F',
  },
};
